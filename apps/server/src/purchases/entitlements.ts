import {
  type EntitlementResponse,
  isPurchaseActive,
  type ProofResult,
  type PurchaseProof,
  resolveEntitlement,
  STORE_LABELS,
  type StoreName,
  storeNameSchema,
} from '@hangboard/core';

import type { Dependencies } from '../dependencies';
import {
  deactivatePurchase,
  linkPurchase,
  listPurchases,
  type PurchaseKey,
  type PurchaseRow,
  revokeTransaction,
  savePurchase,
} from './purchase-repository';
import {
  InvalidNotificationError,
  type PurchaseReference,
  type StoreNotification,
  type VerifiedPurchase,
} from './store-verifier';

/** Bounds the effect of a lost notification on a purchase that is used without its proof. */
const MAX_VERIFICATION_AGE_MS = 24 * 3_600_000;

interface ProofOutcome {
  result: ProofResult;
  key?: PurchaseKey;
}

/**
 * Records `proofs`, and returns the entitlement that they and the purchases of `accountId` give.
 * @throws StoreUnavailableError when an outage may be hiding a purchase.
 */
export async function checkEntitlement(
  dependencies: Dependencies,
  proofs: PurchaseProof[],
  accountId: string | null,
): Promise<EntitlementResponse> {
  const { database, clock, storeVerifiers } = dependencies;
  const configuredStores = storeNameSchema.options.filter((store) => storeVerifiers[store]);
  const outcomes = await Promise.all(
    proofs.map((proof) => recordProof(dependencies, proof, accountId)),
  );
  const keys = outcomes.flatMap(({ key }) => key ?? []);
  const listOwnPurchases = async (): Promise<PurchaseRow[]> =>
    (await listPurchases(database, keys, accountId)).filter(({ store }) => storeVerifiers[store]);

  const nowMs = clock.now().getTime();
  const storedPurchases = await listOwnPurchases();
  const refreshResults = await Promise.allSettled(
    storedPurchases
      .filter((purchase) => isOutdated(purchase, nowMs))
      .map((purchase) => refreshStoredPurchase(dependencies, purchase)),
  );
  const currentPurchases = refreshResults.length > 0 ? await listOwnPurchases() : storedPurchases;

  const entitlement = resolveEntitlement(currentPurchases, nowMs);
  const failure = refreshResults.find((result) => result.status === 'rejected');
  if (failure && !entitlement.active) throw failure.reason;
  return { ...entitlement, results: outcomes.map(({ result }) => result), configuredStores };
}

export async function applyNotification(
  dependencies: Dependencies,
  store: StoreName,
  notification: StoreNotification,
): Promise<void> {
  const verifier = dependencies.storeVerifiers[store];
  if (!verifier) throw new InvalidNotificationError(store);
  const change = await verifier.readNotification(notification);
  if (!change) return;

  const { reference, isVoided } = change;
  if (isVoided) {
    await revokeTransaction(dependencies.database, {
      store,
      transactionId: reference.transactionId,
    });
  } else {
    await refreshPurchase(dependencies, store, reference);
  }
}

async function recordProof(
  dependencies: Dependencies,
  proof: PurchaseProof,
  accountId: string | null,
): Promise<ProofOutcome> {
  const { store } = proof;
  const verifier = dependencies.storeVerifiers[store];
  if (!verifier) return refuseProof(`Purchases through ${STORE_LABELS[store]} aren't set up yet.`);

  const reference = await verifier.readProof(proof);
  const purchase = reference && (await refreshPurchase(dependencies, store, reference));
  if (!reference || !purchase) {
    return refuseProof(`We couldn't confirm this purchase with ${STORE_LABELS[store]}.`);
  }

  const key = { store, transactionId: reference.transactionId };
  if (accountId !== null) await linkPurchase(dependencies.database, key, accountId);
  return { key, result: { status: purchase.state === 'pending' ? 'pending' : 'recorded' } };
}

function refuseProof(message: string): ProofOutcome {
  return { result: { status: 'refused', message } };
}

/** Stores and returns the current state of the purchase, or undefined if its store has none. */
async function refreshPurchase(
  { database, clock, storeVerifiers }: Dependencies,
  store: StoreName,
  reference: PurchaseReference,
): Promise<VerifiedPurchase | undefined> {
  const { transactionId, isSandbox } = reference;
  const verifiedAt = clock.now();
  const purchase = await storeVerifiers[store]?.fetchPurchase(reference);
  if (purchase) {
    await savePurchase(database, { ...purchase, store, transactionId, isSandbox, verifiedAt });
  }
  return purchase;
}

async function refreshStoredPurchase(
  dependencies: Dependencies,
  stored: PurchaseRow,
): Promise<void> {
  const { store, transactionId, isSandbox, tier } = stored;
  const reference = { transactionId, isSandbox, isSubscription: tier !== 'lifetime' };
  const verifiedAt = dependencies.clock.now();
  const purchase = await refreshPurchase(dependencies, store, reference);
  if (!purchase) await deactivatePurchase(dependencies.database, stored, verifiedAt);
}

function isOutdated(purchase: PurchaseRow, nowMs: number): boolean {
  const verifiedAtMs = purchase.verifiedAt.getTime();
  const hasExpiredSince =
    isPurchaseActive(purchase, verifiedAtMs) && !isPurchaseActive(purchase, nowMs);
  return hasExpiredSince || nowMs - verifiedAtMs > MAX_VERIFICATION_AGE_MS;
}
