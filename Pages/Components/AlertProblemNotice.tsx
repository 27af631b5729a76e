// Says why alerts cannot be delivered, with the action that resolves it. Renders nothing while they can.
import { useLocale } from '../../Language/LocaleProvider';
import { rebuildAlerts } from '../../Redux/thunks/rebuildAlerts';
import { useAppDispatch, useAppSelector, useServices } from '../../Redux/hooks';
import { selectAlertProblem } from '../../Redux/slices/alerts';
import { requestAlertPermission } from '../../Redux/thunks/alertPermission';
import { Notice } from './Notice';

export function AlertProblemNotice() {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const problem = useAppSelector(selectAlertProblem);
  if (!problem) return null;

  const action = {
    undetermined: { label: t('alerts.allowNotifications'), onPress: () => dispatch(requestAlertPermission()) },
    denied: { label: t('common.openSettings'), onPress: () => device.openSettings() },
    failed: { label: t('common.retry'), onPress: () => dispatch(rebuildAlerts()) },
    unsupported: undefined,
  }[problem];

  return (
    <Notice
      testID="alert-problem"
      icon="bell-alert-outline"
      message={t(`alerts.problems.${problem}`)}
      action={action}
    />
  );
}
