import type { DeclineReason, Hand, TaskType, WalkingAid } from '@daymark/domain';
import type { ChoiceOption, IllustrationName } from '../../ui';

type TaskContent = {
  icon: IllustrationName;
  illustration: IllustrationName;
  /** What the task relates to. */
  topic: string;
  minuteCount: number;
  instructions: string[];
  /** Shown during the countdown. */
  reminder: string;
  /** Explains the score on the result screen. */
  scoreDescription: string;
};

export const TASK_CONTENT: Record<TaskType, TaskContent> = {
  memory: {
    icon: 'iconMemory',
    illustration: 'taskMemory',
    topic: 'Brain fog',
    minuteCount: 2,
    instructions: [
      'Watch the squares light up, one at a time.',
      'Tap the same squares in the same order.',
      'The pattern grows each time you get it right. The task ends after two misses.',
    ],
    reminder: 'Watch the order of the squares.',
    scoreDescription: 'The longest pattern you repeated.',
  },
  calc: {
    icon: 'iconCalculation',
    illustration: 'taskCalculation',
    topic: 'Brain fog',
    minuteCount: 3,
    instructions: [
      'A new sum appears every 3 seconds, 60 in all.',
      'Tap the answer. If you tap twice, your last tap counts.',
      'If you miss one, let it go and do the next.',
    ],
    reminder: 'Tap the answer to each sum.',
    scoreDescription: 'Correct answers out of 60.',
  },
  tapping: {
    icon: 'iconTapping',
    illustration: 'taskTapping',
    topic: 'Fatigue',
    minuteCount: 1,
    instructions: [
      'Lay your phone flat on a table.',
      'With two fingers of one hand, tap the two circles in turn, as fast as you can.',
      'Keep going for 10 seconds. Then switch hands.',
    ],
    reminder: 'The 10 seconds start at your first tap.',
    scoreDescription: 'Taps in 10 seconds.',
  },
  walk: {
    icon: 'iconWalking',
    illustration: 'taskWalking',
    topic: 'Walking pace',
    minuteCount: 2,
    instructions: [
      'Find a clear, level path. Use your cane or walker if you normally do.',
      'Turn up the volume, start, and put your phone in a front pocket without locking it.',
      'When it speaks and vibrates, walk 20 steps, turn, walk back and stand still.',
    ],
    reminder: 'Leave the screen on. Stand still until it speaks and vibrates.',
    scoreDescription: 'Your steps per minute while walking.',
  },
  peg: {
    icon: 'iconPeg',
    illustration: 'taskPeg',
    topic: 'Coordination',
    minuteCount: 3,
    instructions: [
      'Lay your phone flat on a table.',
      'With one finger, drag the nine pegs into the holes, as fast as you can.',
      'Drag them all back to the tray. Then switch hands.',
    ],
    reminder: 'The clock starts when you touch a peg.',
    scoreDescription: 'Time to move every peg. Lower is faster.',
  },
};

export const HAND_LABELS: Record<Hand, string> = { left: 'Left hand', right: 'Right hand' };

export const HAND_OPTIONS: ChoiceOption<Hand>[] = [
  { value: 'left', label: HAND_LABELS.left },
  { value: 'right', label: HAND_LABELS.right },
];

export const WALKING_AID_OPTIONS: ChoiceOption<WalkingAid>[] = [
  { value: 'none', label: 'No aid' },
  { value: 'cane', label: 'One cane or crutch' },
  { value: 'twoCanes', label: 'Two canes or crutches' },
  { value: 'walker', label: 'Walker or rollator' },
  { value: 'brace', label: 'Leg brace or stimulator only' },
  { value: 'other', label: 'Something else' },
];

const DECLINE_OPTIONS: ChoiceOption<DeclineReason>[] = [
  { value: 'symptoms', label: 'My symptoms are in the way' },
  { value: 'tooTired', label: 'I’m too tired' },
  { value: 'unable', label: 'I’m never able to do this' },
  { value: 'noSafePlace', label: 'I have no safe place to walk' },
  { value: 'noTime', label: 'I don’t have time' },
  { value: 'other', label: 'Another reason' },
];

export function listDeclineOptions(taskType: TaskType): ChoiceOption<DeclineReason>[] {
  return DECLINE_OPTIONS.filter(({ value }) => value !== 'noSafePlace' || taskType === 'walk');
}
