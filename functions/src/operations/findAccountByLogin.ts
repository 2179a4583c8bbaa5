import type { CallableHandler } from '../callables/handler';

/** Searches the phase records, because an account holds only its current phase's login. */
export const findAccountByLogin: CallableHandler<'findAccountByLogin'> = async (
  { firestore },
  { login },
) => {
  const { docs } = await firestore
    .collectionGroup('phaseRecords')
    .where('login', '==', login)
    .limit(1)
    .get();
  return { accountId: (docs[0]?.get('accountId') as string | undefined) ?? null };
};
