import fc from 'fast-check';
import { setImmediate } from 'node:timers/promises';
import { byId } from '../../store/lists';
import { COLLECTIONS } from '../../store/records';
import { codesIn } from '../../store/selectors';
import { refuse } from '../fakes/fakeStorage';
import { anyRoll, planChange, STARTING_SCRAPBOOK } from '../support/anyChange';
import {
  comparable,
  danglingReferences,
  misnumberedRecords,
  openStore,
  shownAfterRestart,
} from '../support/store';

const anyWrite = fc.record({ delay: fc.nat(2), fails: fc.nat(7).map((roll) => roll === 3) });
const anyBursts = fc.array(fc.array(anyRoll, { minLength: 1, maxLength: 3 }), {
  minLength: 4,
  maxLength: 12,
});

const recordsIn = (scrapbook) => COLLECTIONS.flatMap((key) => scrapbook[key]);

// The changes of a burst are asked for at once, as by quick taps, on slow and failing storage.
function forAnyChanges({ afterChange, afterBurst }) {
  async function playOut(bursts, writes) {
    const store = await openStore(STARTING_SCRAPBOOK);
    store.storage.beforeWrite = async () => {
      const { delay, fails } = writes.next().value;
      for (let turn = 0; turn < delay; turn += 1) await setImmediate();
      if (fails) await refuse();
    };

    let before = store.shown();
    async function attempt(roll) {
      const plan = planChange(roll, store.shown());
      const [{ reason }] = await Promise.allSettled([store.commitOnly(plan.change, plan.details)]);
      expect([undefined, 'The storage failed']).toContain(reason?.message);
      afterChange?.({ plan, isSaved: !reason, before, after: store.shown() });
      before = store.shown();
    }

    for (const burst of bursts) {
      await Promise.all(burst.map(attempt));
      await afterBurst?.(store);
    }
  }

  return fc.assert(fc.asyncProperty(anyBursts, fc.infiniteStream(anyWrite), playOut), {
    seed: 20270107,
    numRuns: 80,
  });
}

function meantToStay(before, { removes, empties, alters }) {
  const emptied = codesIn(before, empties).map(({ id }) => id);
  const goes = (id) => removes.includes(id) || emptied.includes(id);
  const mayChange = ['sortIndex', 'categoryId', 'updatedAt'];
  const fieldsThatStay = (record) =>
    Object.entries(record).filter(
      ([field]) => !mayChange.includes(field) && !(field in (alters[record.id] ?? {})),
    );

  return recordsIn(before)
    .filter(({ id, codeId, storyId }) => ![id, codeId, storyId].some(goes))
    .map((record) => Object.fromEntries(fieldsThatStay(record)));
}

test('no change loses or alters anything that the owner did not mean it to', () =>
  forAnyChanges({
    afterChange({ plan, before, after }) {
      const expected = meantToStay(before, plan);
      const records = byId(recordsIn(after));

      expect(expected.map(({ id }) => records.get(id))).toMatchObject(expected);
    },
  }));

test('what a change adds is there exactly when it is reported as saved', () =>
  forAnyChanges({
    afterChange({ plan, isSaved, after }) {
      for (const id of plan.adds) expect(byId(recordsIn(after)).has(id)).toBe(isSaved);
    },
  }));

test('no change leaves a gap in a list or a reference to nothing', () =>
  forAnyChanges({
    afterChange({ after }) {
      expect([...misnumberedRecords(after), ...danglingReferences(after)]).toEqual([]);
    },
  }));

test('a restart shows what was shown before it', () =>
  forAnyChanges({
    async afterBurst({ storage, shown }) {
      expect(comparable(await shownAfterRestart(storage))).toEqual(comparable(shown()));
    },
  }));
