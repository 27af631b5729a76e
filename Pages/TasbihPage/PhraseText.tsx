// A tasbih phrase, set as vowelled Arabic or as English according to its own script.
import { containsArabic } from '../../Rules/arabic';
import { AppText, type AppTextProps } from '../Components/AppText';

interface Props extends AppTextProps {
  children: string;
}

export function PhraseText(props: Props) {
  return <AppText variant="dhikr" script={containsArabic(props.children) ? 'ar' : 'en'} {...props} />;
}
