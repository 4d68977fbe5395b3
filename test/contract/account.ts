import { buildSemester, buildWrite } from '../factories';
import { expectApiError, type ContractClient } from './ContractClient';
import { ASSISTANT_REQUEST } from './models';

const AUTHENTICATED_ROUTES: [string, (client: ContractClient) => Promise<unknown>][] = [
  ['POST /auth/logout', ({ api, session }) => api.logOut(session)],
  ['GET /sync', ({ api, session }) => api.pullChanges(0, session)],
  ['POST /sync', ({ api, session }) => api.pushWrites([], session)],
  ['POST /assistant', ({ api, session }) => api.askAssistant(ASSISTANT_REQUEST, session)],
  ['POST /scan', ({ api, session }) => api.scanImage(new Blob(['image']), session)],
  ['POST /account/deletion', ({ api, session }) => api.requestDeletion(session)]
];

export function defineAccountTests(client: ContractClient): void {
  test.each(AUTHENTICATED_ROUTES)('%s refuses a token after its logout', async (_, callRoute) => {
    await client.api.logOut(client.session);

    await expectApiError(callRoute(client), 401, 'invalid_token');
  });

  test.each(AUTHENTICATED_ROUTES)("%s reports another device's deletion", async (_, callRoute) => {
    await client.api.requestDeletion(await client.createSession());

    await expectApiError(callRoute(client), 401, 'account_deleted');
  });

  test('a token that was never issued is refused', async () => {
    await expectApiError(client.api.pullChanges(0, { token: 'unknown' }), 401, 'invalid_token');
  });

  test("a logout leaves the account's other token valid", async () => {
    await client.api.logOut(await client.createSession());

    expect(await client.pullChanges()).toMatchObject({ cursor: 0 });
  });

  test('the address of a deleted account starts an empty one', async () => {
    await client.pushWrites(buildWrite('semester', buildSemester()));
    await client.api.requestDeletion(client.session);

    const newSession = await client.createSession();

    expect(newSession.userId).not.toBe(client.session.userId);
    expect((await client.api.pullChanges(0, newSession)).changes).toEqual([]);
  });
}
