import { expectApiError, type ContractClient } from './ContractClient';

function getWrongCode(code: string): string {
  return code === '000000' ? '111111' : '000000';
}

export function defineSignInTests(client: ContractClient): void {
  async function requestCode(email = client.email): Promise<string> {
    await client.api.requestCode(email);
    return client.backend.readCode(client.email);
  }

  function verifyCode(code: string) {
    return client.api.verifyCode(client.email, code);
  }

  test('gives a known address the same user id and a new token', async () => {
    const { userId, token } = await client.createSession();

    expect(userId).toBe(client.session.userId);
    expect(token).not.toBe(client.session.token);
  });

  test('ignores the case of an address and the spaces around it', async () => {
    const typedEmail = ` ${client.email.toUpperCase()} `;

    const { userId } = await client.api.verifyCode(typedEmail, await requestCode(typedEmail));

    expect(userId).toBe(client.session.userId);
  });

  test('refuses a malformed address', async () => {
    await expectApiError(client.api.requestCode('student'), 422, 'invalid_request');
  });

  test('accepts the right code after a wrong one', async () => {
    const code = await requestCode();
    await expectApiError(verifyCode(getWrongCode(code)), 400, 'otp_invalid');

    expect((await verifyCode(code)).userId).toBe(client.session.userId);
  });

  test('accepts a code once', async () => {
    const code = await requestCode();
    await verifyCode(code);

    await expectApiError(verifyCode(code), 400, 'otp_expired');
  });

  test('refuses the right code after five wrong ones', async () => {
    const code = await requestCode();
    for (let attempt = 0; attempt < 5; attempt += 1) {
      await expectApiError(verifyCode(getWrongCode(code)), 400, 'otp_invalid');
    }

    await expectApiError(verifyCode(code), 400, 'otp_exhausted');
  });
}
