import type { StatusTransition } from '@kosmark/domain';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { IconComponent, Tone } from '../../../shared/ui';

interface TransitionWording {
  label: string;
  verb: string;
  description: string;
  successMessage: string;
  icon: IconComponent;
  tone: Tone;
}

export const TRANSITION_WORDING: Record<StatusTransition, TransitionWording> = {
  stall: {
    label: 'Mark as stalled',
    verb: 'Stall',
    description: 'Everyone on the project sees that work has stopped, and why.',
    successMessage: 'Project marked as stalled',
    icon: CirclePause,
    tone: 'warning',
  },
  resume: {
    label: 'Resume project',
    verb: 'Resume',
    description: 'The status follows the approved progress again.',
    successMessage: 'Project resumed',
    icon: CirclePlay,
    tone: 'success',
  },
  close: {
    label: 'Close project',
    verb: 'Close',
    description: 'It becomes read-only and accepts no updates or payments.',
    successMessage: 'Project closed',
    icon: Lock,
    tone: 'accent',
  },
  reopen: {
    label: 'Reopen project',
    verb: 'Reopen',
    description: 'It returns to Completed and accepts changes again.',
    successMessage: 'Project reopened',
    icon: LockOpen,
    tone: 'success',
  },
};
