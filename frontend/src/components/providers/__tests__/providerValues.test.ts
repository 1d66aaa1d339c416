import { toFormValues, toRequest } from '../providerValues';

it('sends only the fields of the kind, and no blank secret', () => {
  const values = { ...toFormValues(), baseUrl: 'https://pay.example', webhookSecret: 'whsec_1' };
  expect(toRequest('payments', values)).toEqual({
    kind: 'payments',
    baseUrl: 'https://pay.example',
    webhookSecret: 'whsec_1',
  });
});

it('sends ports as numbers', () => {
  expect(toRequest('email', toFormValues())).toMatchObject({ smtpPort: 587, imapPort: 993 });
});
