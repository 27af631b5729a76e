// The screen that follows a collection's last card.
import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../Language/LocaleProvider';
import { useAppDispatch } from '../../Redux/hooks';
import { showCard } from '../../Redux/thunks/adhkar';
import { Button } from '../Components/Button';
import { EmptyState } from '../Components/EmptyState';
import { FramedPage } from '../Components/FramedPage';
import { ScrollContent } from '../Components/ScrollContent';
import { StreakChip } from '../Components/StreakChip';

export function CompletionView() {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return (
    <FramedPage>
      <ScrollContent>
        <EmptyState
          testID="dhikr-complete"
          icon="check"
          title={t('adhkar.session.completeTitle')}
          message={t('adhkar.session.completeMessage')}
        >
          <StreakChip />
        </EmptyState>
        <Button kind="plain" label={t('adhkar.session.review')} onPress={() => dispatch(showCard(0))} />
        <Button testID="dhikr-done" label={t('common.done')} onPress={() => navigation.goBack()} />
      </ScrollContent>
    </FramedPage>
  );
}
