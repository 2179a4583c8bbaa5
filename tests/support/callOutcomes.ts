/** Returns "accepted" or the refusal's code for each call, sorted. */
export async function listOutcomes(calls: Promise<unknown>[]) {
  const results = await Promise.allSettled(calls);
  return results
    .map((result) => (result.status === 'fulfilled' ? 'accepted' : result.reason.code))
    .sort();
}
