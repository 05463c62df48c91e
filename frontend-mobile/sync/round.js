import { CONTENT_FIELDS } from "@ramen-log/domain/records/fields";
import difference from "lodash/difference";

import { checkHealthApi } from "@/api/account";
import { countFailedTry, countUnsyncedBowls, listUnsent } from "@/database/outbox";
import { forgetReset, listCursorsAhead, readSyncState } from "@/database/syncState";
import { pullRecords } from "@/sync/pull";
import { pushRecords } from "@/sync/push";
import { AppError } from "@/utils/errors";

// Gives readClock(), which tells the server's clock as {skewMs, serverNow}.
const measureServerClock = async (client, deviceNow) => {
  const askedAt = deviceNow();
  const serverTime = Date.parse((await checkHealthApi(client)).time);
  const answeredAt = deviceNow();
  // A reading from within the round trip shows no skew, however slow the network is. Any other
  // is taken as the latest that it could be, so that no corrected stamp lies in the future.
  const skewMs = serverTime >= askedAt && serverTime <= answeredAt ? 0 : serverTime - answeredAt;
  return () => ({ skewMs, serverNow: deviceNow() + skewMs });
};

const listToSend = async ({ journal, includesFailed, isHeld }) =>
  (await listUnsent(journal, { includesFailed })).filter(({ id }) => !isHeld(id));

const countTry = async ({ journal }, ids) => {
  if (ids.length > 0) await journal.transaction((tx) => countFailedTry(tx, ids));
};

// The pull comes first: it tells of a restore, of the server's fields, and of edits to merge with.
// Resolves to whether the pull is done.
const pullThenPush = async (round) => {
  const { journal, client, clock, isInterrupted } = round;
  round.readClock = await measureServerClock(client, clock.now);
  await round.onServerTime(round.readClock().serverNow);

  const hasUnsent = (await countUnsyncedBowls(journal)) > 0;
  const { isDone, fields } = await pullRecords(round, () => hasUnsent || isInterrupted());
  round.unknownFields = difference(CONTENT_FIELDS, fields);

  const { wasReset } = await readSyncState(journal);
  await round.beforeSending?.({ wasReset });
  if (wasReset) await forgetReset(journal);
  await pushRecords(round, await listToSend(round));
  return isDone && (await listCursorsAhead(journal)).length === 0;
};

// One exchange of records with the server. Gives whether it `hasPulledAll`, whether the server
// `refusedSome`, and the `problem` for which other bowls wait, if there is one.
export const exchangeRecords = async (parts) => {
  const round = {
    ...parts,
    ownWrites: new Map(),
    refusedIds: [],
    lackOfRoom: null,
    isServerOutdated: false,
    // One bowl's failure, which ends the round only once the others have had their turn.
    delayedError: null,
  };
  const isUpToDate = await pullThenPush(round).catch(async (error) => {
    if (round.countsAsTry(error)) {
      const ids = (await listToSend(round)).map(({ id }) => id);
      await countTry(round, ids);
    }
    throw error;
  });
  await countTry(round, round.refusedIds);
  const hasPulledAll = isUpToDate || (await pullRecords(round, round.isInterrupted)).isDone;
  if (round.delayedError) throw round.delayedError;
  return {
    hasPulledAll,
    refusedSome: round.refusedIds.length > 0,
    problem: round.lackOfRoom ?? (round.isServerOutdated ? new AppError("server_outdated") : null),
  };
};
