import { createWhatsAppSender } from '../../../server/auth/reset/createWhatsAppSender.js';
import { ACCEPTED, setUpWhatsAppMock } from '../../support/whatsAppMock.js';

const whatsApp = setUpWhatsAppMock();

const sendCode = (options) => {
  const account = { apiUrl: whatsApp.url(), token: 'abc', phoneNumberId: '555', template: 'reset' };
  const sender = createWhatsAppSender({ ...account, ...options });
  return sender.send('+201000000001', 'Your code is 012345.', { code: '012345', locale: 'ar' });
};

const acceptedMessage = async () => {
  const sending = sendCode();
  const message = await whatsApp.nextMessage();
  message.answer(200, ACCEPTED);
  await sending;
  return message;
};

test("posts as the business's number, with its token", async () => {
  const message = await acceptedMessage();

  expect(message).toMatchObject({ path: '/555/messages', authorization: 'Bearer abc' });
});

test("puts the code in the template's body and its button", async () => {
  const parameters = [{ type: 'text', text: '012345' }];

  const { body } = await acceptedMessage();

  expect(body).toEqual({
    messaging_product: 'whatsapp',
    recipient_type: 'individual',
    to: '+201000000001',
    type: 'template',
    template: {
      name: 'reset',
      language: { code: 'ar' },
      components: [
        { type: 'body', parameters },
        { type: 'button', sub_type: 'url', index: '0', parameters },
      ],
    },
  });
});

test("fails with WhatsApp's error code", async () => {
  const sending = sendCode();
  const message = await whatsApp.nextMessage();

  message.answer(401, { error: { code: 190, message: 'The token has expired' } });

  await expect(sending).rejects.toMatchObject({ code: 190 });
});

test('fails on an answer that names no message', async () => {
  const sending = sendCode();
  const message = await whatsApp.nextMessage();

  message.answer(200, {});

  await expect(sending).rejects.toThrow('WhatsApp refused the message.');
});

test('gives up when WhatsApp does not answer', async () => {
  await expect(sendCode({ timeout: 1 })).rejects.toMatchObject({ name: 'TimeoutError' });
});
