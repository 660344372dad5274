import { createHash } from 'node:crypto';

const idFrom = (content) =>
  createHash('sha256')
    .update(JSON.stringify(content))
    .digest('hex')
    .replace(/(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');

/** Creates a trace's line once: its ids follow from its content, and the API ignores a repeat. */
export const ensureLine = async (admin, tracedLine) => {
  const line = await admin.call('POST /admin/lines', {
    id: idFrom([admin.orgId, tracedLine]),
    name: tracedLine.name,
    direction: 'to_site',
    governorateId: admin.governorateId,
  });

  for (const [index, stop] of tracedLine.stops.entries()) {
    await admin.call(`POST /admin/lines/${line.id}/stops`, {
      ...stop,
      id: idFrom([line.id, index]),
    });
  }
  return line;
};
