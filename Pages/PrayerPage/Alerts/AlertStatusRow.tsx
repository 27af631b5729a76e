// The Prayer page's row that says until when alerts are set, or why they are not. It also handles the `adhan` link.
import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useAppSelector, useServices } from '../../../Redux/hooks';
import { selectAlertProblem } from '../../../Redux/slices/alerts';
import type { TabPageProps } from '../../../routes';
import { AlertProblemNotice } from '../../Components/AlertProblemNotice';
import { ListRow } from '../../Components/ListRow';
import { useAlertStatusText } from '../../Hooks/useAlertStatusText';
import { AlertStatusModal } from './AlertStatusModal';
import { WholeAdhanModal } from './WholeAdhanModal';

export function AlertStatusRow() {
  const navigation = useNavigation<TabPageProps<'Prayer'>['navigation']>();
  const { params } = useRoute<TabPageProps<'Prayer'>['route']>();
  const { alertSounds } = useServices();
  const problem = useAppSelector(selectAlertProblem);
  const statusText = useAlertStatusText();
  const [isModalOpen, setIsModalOpen] = useState(false);
  const isWholeAdhanOffered = params?.adhan !== undefined && alertSounds.hasAdhanRecording();

  return (
    <>
      {problem ? (
        <AlertProblemNotice />
      ) : (
        <ListRow testID="alert-status" shape="card" title={statusText} onPress={() => setIsModalOpen(true)} />
      )}
      {isModalOpen && <AlertStatusModal onClose={() => setIsModalOpen(false)} />}
      {isWholeAdhanOffered && <WholeAdhanModal onClose={() => navigation.setParams({ adhan: undefined })} />}
    </>
  );
}
