export const createFakeWhatsAppSender = () => {
  const messages = [];
  let failsNext = false;

  return {
    send: async (phone, text, { code, locale }) => {
      if (failsNext) {
        failsNext = false;
        throw new Error('WhatsApp is down');
      }
      messages.push({ phone, text, code, locale });
    },
    messagesTo: (phone) => messages.filter((message) => message.phone === phone),
    failNextSend: () => {
      failsNext = true;
    },
  };
};
