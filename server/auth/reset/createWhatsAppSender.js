import { SECOND } from '../../../domain/time.js';

// Shorter than the app's own time-out, so that the app hears of the failure.
const TIMEOUT = 10 * SECOND;

const templateMessage = ({ phone, template, code, locale }) => {
  const parameters = [{ type: 'text', text: code }];
  return {
    messaging_product: 'whatsapp',
    recipient_type: 'individual',
    to: phone,
    type: 'template',
    template: {
      name: template,
      language: { code: locale },
      components: [
        { type: 'body', parameters },
        { type: 'button', sub_type: 'url', index: '0', parameters },
      ],
    },
  };
};

/** WhatsApp's Cloud API takes a code only in a template of its own wording, so `text` goes unused. */
export const createWhatsAppSender = ({
  apiUrl,
  token,
  phoneNumberId,
  template,
  timeout = TIMEOUT,
}) => ({
  send: async (phone, text, { code, locale }) => {
    const response = await fetch(`${apiUrl}/${phoneNumberId}/messages`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
      body: JSON.stringify(templateMessage({ phone, template, code, locale })),
      signal: AbortSignal.timeout(timeout),
    });
    const reply = await response.json();
    if (response.ok && reply.messages?.length > 0) return;

    const error = new Error('WhatsApp refused the message.');
    error.code = reply.error?.code ?? response.status;
    throw error;
  },
});
