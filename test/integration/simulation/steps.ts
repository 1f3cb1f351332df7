import fc from 'fast-check';

const DEVICE_COUNT = 3;
const DAY_MS = 24 * 60 * 60 * 1000;

/** `choice` picks the target among the records that the device shows. */
export type Edit = {
  kind:
    | 'createCycle'
    | 'createChild'
    | 'editText'
    | 'activateCycle'
    | 'closeCycle'
    | 'logDose'
    | 'deleteRecord';
  choice: number;
};

export type Fault =
  | 'none'
  | 'lostRequest'
  | 'lostResponse'
  | 'storageFailure'
  | 'storageFailureAfterBatch'
  | 'otherDeviceBeforeBatch';

type Action =
  | { type: 'save'; edit: Edit; isStorageFailing: boolean }
  | { type: 'sync'; fault: Fault }
  | { type: 'syncAllAtOnce' }
  | { type: 'setOnline'; isOnline: boolean }
  | { type: 'setClockSkew'; skewMs: number }
  | { type: 'restart' };

export interface Step {
  deviceIndex: number;
  action: Action;
}

function pickWeighted<Value extends string>(weights: Record<Value, number>): fc.Arbitrary<Value> {
  const values = Object.keys(weights) as Value[];
  return fc.constantFrom(...values.flatMap((value) => Array<Value>(weights[value]).fill(value)));
}

const edit = fc.record({
  kind: pickWeighted<Edit['kind']>({
    editText: 10,
    createChild: 2,
    createCycle: 1,
    activateCycle: 1,
    closeCycle: 1,
    logDose: 2,
    deleteRecord: 2,
  }),
  choice: fc.nat(59),
});

const fault = pickWeighted<Fault>({
  none: 3,
  lostRequest: 1,
  lostResponse: 3,
  storageFailure: 1,
  storageFailureAfterBatch: 1,
  otherDeviceBeforeBatch: 2,
});

const action = fc.oneof<fc.WeightedArbitrary<Action>[]>(
  {
    weight: 14,
    arbitrary: fc.record({ type: fc.constant('save'), edit, isStorageFailing: fc.constant(false) }),
  },
  {
    weight: 1,
    arbitrary: fc.record({ type: fc.constant('save'), edit, isStorageFailing: fc.constant(true) }),
  },
  { weight: 8, arbitrary: fc.record({ type: fc.constant('sync'), fault }) },
  { weight: 1, arbitrary: fc.constant({ type: 'syncAllAtOnce' }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('setOnline'), isOnline: fc.boolean() }) },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('setClockSkew'),
      skewMs: fc.integer({ min: -DAY_MS, max: DAY_MS }),
    }),
  },
  { weight: 2, arbitrary: fc.constant({ type: 'restart' }) },
);

export const scenario: fc.Arbitrary<Step[]> = fc.array(
  fc.record({ deviceIndex: fc.nat(DEVICE_COUNT - 1), action }),
  { maxLength: 60, size: 'max' },
);
