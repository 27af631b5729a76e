// The props that the phone and web versions of TimePickerModal share.
import type { TimeOfDay } from '../../Rules/alerts/timeOfDay';

export interface TimePickerProps {
  title: string;
  initialTime: TimeOfDay;
  onSave: (time: TimeOfDay) => void;
  onClose: () => void;
}
