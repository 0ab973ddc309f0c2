import { FAKE_SIGN_IN_CODE } from '../dev/fakes/fake-api-service';
import { startSession } from '../src/features/account/account-actions';
import type { TestServices } from './create-test-services';

/** Signs the phone in to the fake API, without the sign-in screen. */
export async function signIn(services: TestServices, email = 'climber@example.com'): Promise<void> {
  const challenge = await services.api.requestSignInCode(email);
  await startSession(services, await services.api.signIn({ challenge, code: FAKE_SIGN_IN_CODE }));
}
