// The Prayer page's row that says until when alerts are set, or why they are not.
import { useState } from 'react';
import { useAppSelector } from '../../../Redux/hooks';
import { selectAlertProblem } from '../../../Redux/slices/alerts';
import { AlertProblemNotice } from '../../Components/AlertProblemNotice';
import { ListRow } from '../../Components/ListRow';
import { useAlertStatusText } from '../../Hooks/useAlertStatusText';
import { AlertStatusModal } from './AlertStatusModal';

export function AlertStatusRow() {
  const problem = useAppSelector(selectAlertProblem);
  const statusText = useAlertStatusText();
  const [isModalOpen, setIsModalOpen] = useState(false);

  return (
    <>
      {problem ? (
        <AlertProblemNotice />
      ) : (
        <ListRow testID="alert-status" shape="card" title={statusText} onPress={() => setIsModalOpen(true)} />
      )}
      {isModalOpen && <AlertStatusModal onClose={() => setIsModalOpen(false)} />}
    </>
  );
}
