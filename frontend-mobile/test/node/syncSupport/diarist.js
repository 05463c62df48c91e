import { groupOf, LIMITS, SOUP_TYPES } from "@ramen-log/domain/records/fields";
import isEqual from "lodash/isEqual";
import pick from "lodash/pick";
import times from "lodash/times";

import { derivedIdOf } from "@/database/deletedBowls";

const MOST_RETURNS = 6;

// A user who logs, edits and deletes at random, and keeps a history for each bowl:
//   writes     {turn, values}, the first being the logging. A turn counts the user's actions
//   deletions  the turns of those that were not undone
//   replaced   the memos, photos and tags that the user took away while looking at them
export const createDiarist = ({ random, passTime, note }) => {
  const histories = [];
  const historyById = new Map();
  const undoByDevice = new Map();
  let turn = 0;

  const hexDigit = () => random.below(16).toString(16);
  const newId = () => "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, hexDigit);
  const isOlder = (device) => Boolean(device.network.translate);

  const newMemo = () => ({ memo: `煮干し ${turn}` });
  const moreTags = ({ soupTags }) => {
    const added = times(1 + random.below(5), (index) => `tag ${turn}.${index}`);
    return { soupTags: [...soupTags, ...added].slice(0, LIMITS.tagCount) };
  };
  const fewerTags = ({ soupTags }) => ({ soupTags: soupTags.filter(() => random() < 0.6) });
  const newPlace = (_bowl, device) => ({
    ...{ lat: random() * 90, lng: random() * 180, placeId: random.pick([null, "shop-1"]) },
    ...(!isOlder(device) && { placeIsApproximate: random() < 0.5 }),
  });
  const newPhoto = async (_bowl, device) => ({ photoKey: await device.takePhoto(newId()) });
  const newDish = () => ({ dish: `特製 ${turn}` });

  const originalChanges = [
    ...[newMemo, newMemo, moreTags, moreTags, fewerTags, newPlace, newPhoto],
    () => ({ stars: random.pick([1, 2, 3, 4, 5]), soupType: random.pick(SOUP_TYPES) }),
    (bowl) => ({ isFavorite: !bowl.isFavorite }),
    () => ({ eatenAt: new Date(random.below(1.7e12)).toISOString(), eatenOffset: 540 }),
    () => ({ photoKey: null }),
  ];
  const allChanges = [
    ...[...originalChanges, newDish, newDish],
    () => ({ dish: "", shopReading: `なぎ ${turn}` }),
    (bowl) => ({ atHome: !bowl.atHome }),
  ];

  const log = async (device) => {
    const photo = random() < 0.4 && (await newPhoto(null, device));
    let id = await device.log({ ...photo, ...(!isOlder(device) && newDish()) }, newId());
    const history = {
      writes: [{ turn, values: await device.bowl(id) }],
      deletions: [],
      replaced: new Set(),
    };
    histories.push(history);
    for (let count = 0; count <= MOST_RETURNS; count++, id = derivedIdOf(id)) {
      historyById.set(id, history);
    }
  };

  const edit = async (device, bowl) => {
    const history = historyById.get(bowl.id);
    const changes = await random.pick(isOlder(device) ? originalChanges : allChanges)(bowl, device);
    // Choosing what the screen already shows is no edit.
    const changed = Object.keys(changes).filter((field) => !isEqual(changes[field], bowl[field]));
    if (changed.length === 0) return;
    await device.edit(bowl.id, changes);
    await device.photos.release([bowl.photoKey]);
    history.writes.push({ turn, values: pick(changes, changed.flatMap(groupOf)) });

    const after = { ...bowl, ...changes };
    const removedTags = bowl.soupTags.filter((tag) => !after.soupTags.includes(tag));
    for (const value of [...changed.map((field) => bowl[field]), ...removedTags]) {
      history.replaced.add(value);
    }
  };

  const loseUndo = (device) => {
    const deletion = undoByDevice.get(device);
    if (deletion) historyById.get(deletion.id).deletions.push(deletion.turn);
    undoByDevice.delete(device);
  };

  const letUndoPass = (device) => {
    undoByDevice.get(device)?.release();
    loseUndo(device);
  };

  const remove = async (device, { id }) => {
    undoByDevice.set(device, { id, turn, release: device.sync.holdDeletion(id) });
    await device.remove(id);
    if (random() < 0.5) letUndoPass(device);
  };

  const undo = async (device) => {
    const { id, release } = undoByDevice.get(device);
    await device.restore(id).catch((error) => {
      if (error.code !== "bowl_gone") throw error;
      loseUndo(device);
    });
    undoByDevice.delete(device);
    release();
  };

  const chooseAction = (device, bowl) => {
    if (undoByDevice.has(device)) return random.pick([undo, letUndoPass, log]);
    return bowl ? random.pick([log, ...Array(12).fill(edit), remove]) : log;
  };

  const takeTurn = async (device, choose) => {
    passTime(1000);
    turn += 1;
    const bowl = random.pick(await device.bowls());
    const action = choose(device, bowl);
    note(action.name);
    await action(device, bowl);
  };

  return {
    act: (device) => takeTurn(device, chooseAction),
    log: (device) => takeTurn(device, () => log),
    loseUndo,
    letUndoPass,
    turn: () => turn,
    histories,
    historyOf: (id) => historyById.get(id),
  };
};
