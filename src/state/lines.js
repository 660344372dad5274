import { useList, useRecord } from './queries';

/** Every active line of the organization, in any governorate. */
export const useAllLines = (options) => useList('/lines', options);

export const useLinesIn = (governorateId) => useList(`/lines?governorateId=${governorateId}`);

export const useLine = (lineId) => useRecord(`/lines/${lineId}`);

export const useStops = (lineId) => useList(`/lines/${lineId}/stops`);

export const usePlans = (lineId) => useList(`/lines/${lineId}/plans`);
