import { SOUP_TYPES } from "@ramen-log/domain/records/fields";
import isMatch from "lodash/isMatch";

// A user who logs, edits and deletes at random, and remembers what the diary should then hold:
// for each field, what they last put in it on any device.
export const createDiarist = ({ random, passTime, note }) => {
  const expected = new Map();
  const undoByDevice = new Map();

  const hexDigit = () => random.below(16).toString(16);
  const newId = () => "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, hexDigit);

  const changeMakers = [
    () => ({ memo: `煮干し ${random()}` }),
    () => ({ stars: random.pick([1, 2, 3, 4, 5]), soupType: random.pick(SOUP_TYPES) }),
    (bowl) => ({ isFavorite: !bowl.isFavorite }),
    () => ({ lat: random() * 90, lng: random() * 180, placeId: random.pick([null, "shop-1"]) }),
    () => ({ eatenAt: new Date(random.below(1.7e12)).toISOString(), eatenOffset: 540 }),
    () => ({ photoKey: null }),
    async (_bowl, device) => ({ photoKey: await device.takePhoto(newId()) }),
  ];

  const log = async (device) => {
    const photoKey = random() < 0.4 ? await device.takePhoto(newId()) : null;
    const id = await device.log({ photoKey }, newId());
    expected.set(id, await device.bowl(id));
  };

  const edit = async (device, bowl) => {
    const changes = await random.pick(changeMakers)(bowl, device);
    if (isMatch(bowl, changes)) return;
    await device.edit(bowl.id, changes);
    await device.photos.release([bowl.photoKey]);
    // Choosing the stars or soup that the screen already shows is no edit.
    for (const field of ["stars", "soupType"])
      if (changes[field] === bowl[field]) delete changes[field];
    if (expected.has(bowl.id)) Object.assign(expected.get(bowl.id), changes);
  };

  const loseUndo = (device) => {
    expected.delete(undoByDevice.get(device)?.id);
    undoByDevice.delete(device);
  };

  const letUndoPass = (device) => {
    undoByDevice.get(device)?.release();
    loseUndo(device);
  };

  const remove = async (device, { id }) => {
    undoByDevice.set(device, { id, release: device.sync.holdDeletion(id) });
    await device.remove(id);
  };

  const undo = async (device) => {
    const { id, release } = undoByDevice.get(device);
    undoByDevice.delete(device);
    await device.restore(id).catch((error) => {
      if (error.code !== "bowl_gone") throw error;
    });
    release();
  };

  const chooseAction = (device, bowl) => {
    if (undoByDevice.has(device)) return random.pick([undo, letUndoPass, log]);
    return bowl ? random.pick([log, edit, edit, edit, edit, edit, remove]) : log;
  };

  return {
    act: async (device) => {
      passTime(1000);
      const bowl = random.pick(await device.bowls());
      const action = chooseAction(device, bowl);
      note(action.name);
      await action(device, bowl);
    },
    loseUndo,
    letUndoPass,
    expectedBowls: () => [...expected.values()],
  };
};
