import { clearPendingPotEntries } from './PotEntrySender';
import type { Runtime } from './Runtime';

/** Ends the session on the device, and removes the data that an expired session keeps for its member. */
export async function clearMemberData(runtime: Runtime): Promise<void> {
  const { session, outbox, rejectedAnswers, storage } = runtime;
  const memberId = session.getMemberId();
  if (memberId) {
    outbox.discardAnswers(memberId);
    rejectedAnswers.dismissAnswers(memberId);
    clearPendingPotEntries(storage, memberId);
  }
  await session.end('signedOut');
}

/** Clears the device without a request. `pendingSignOuts` then ends the session on the server. */
export async function signOut(runtime: Runtime): Promise<void> {
  const { session, outbox, pendingSignOuts } = runtime;
  const { token } = session.getCredentials();
  if (token === null) return;
  const answers = outbox.getPendingAnswers();
  await Promise.all([pendingSignOuts.enqueueSignOut({ token, answers }), clearMemberData(runtime)]);
}
