// Says why the database did not open. A damaged one is erased only after the user confirms.
import { reloadAppAsync } from 'expo';
import { useEffect, useState } from 'react';
import { classifyOpenFailure } from '../../Database/openDatabase';
import { useLocale } from '../../Language/LocaleProvider';
import type { SqlFile } from '../../Services/Sql';
import { Button } from '../Components/Button';
import { ConfirmModal } from '../Components/ConfirmModal';
import { EmptyState } from '../Components/EmptyState';
import { SheetScreen } from '../Components/SheetScreen';

interface Props {
  error: unknown;
  sqlFile: SqlFile;
  onRetry: () => void;
  onReady: () => void;
}

export function DatabaseErrorPage({ error, sqlFile, onRetry, onReady }: Props) {
  const { t } = useLocale();
  const [isConfirming, setIsConfirming] = useState(false);
  const failure = classifyOpenFailure(error);

  useEffect(() => {
    onReady();
  }, [onReady]);

  // expo-sqlite does not recover from a locked file until the app reloads.
  const handleRetry = failure === 'inUse' ? () => void reloadAppAsync() : onRetry;

  return (
    <SheetScreen title={t('common.appName')} hasBackButton={false}>
      <EmptyState
        testID="database-error"
        icon="database-alert-outline"
        title={t('common.database.title')}
        message={t(`common.database.${failure}`)}
        action={{ label: t('common.retry'), onPress: handleRetry }}
      >
        {failure === 'damaged' && (
          <Button kind="danger" label={t('common.database.erase')} onPress={() => setIsConfirming(true)} />
        )}
      </EmptyState>
      {isConfirming && (
        <ConfirmModal
          title={t('more.settings.resetTitle')}
          message={t('more.settings.resetWarning')}
          confirmLabel={t('more.settings.resetConfirm')}
          onConfirm={() => void sqlFile.deleteFile().then(onRetry, onRetry)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </SheetScreen>
  );
}
