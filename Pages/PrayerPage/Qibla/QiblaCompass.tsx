// The live compass: the instruction, the dial and the calibration hint.
import type { ReactNode } from 'react';
import { useLocale } from '../../../Language/LocaleProvider';
import type { GeomagneticField } from '../../../Rules/qibla/geomagneticField';
import { AppText } from '../../Components/AppText';
import { Notice } from '../../Components/Notice';
import { CompassDial } from './CompassDial';
import { useCompass } from './useCompass';

interface Props {
  qiblaBearing: number;
  field: GeomagneticField;
  /** Shown under the dial. Sensor samples do not re-render it. */
  children: ReactNode;
}

export function QiblaCompass({ qiblaBearing, field, children }: Props) {
  const { t } = useLocale();
  const { animatedHeading, guidance, turnDegrees, needsCalibration } = useCompass(qiblaBearing, field);
  const hasHeading = guidance !== 'noHeading' && guidance !== 'holdFlat';
  const isFacing = guidance === 'facing';

  return (
    <>
      <AppText testID="qibla-guidance" variant="title" align="center" tone={isFacing ? 'accent' : 'text'}>
        {t(`qibla.guidance.${guidance}`, { degrees: turnDegrees })}
      </AppText>
      <CompassDial
        animatedHeading={animatedHeading}
        qiblaBearing={hasHeading ? qiblaBearing : null}
        isFacing={isFacing}
      />
      {needsCalibration && <Notice testID="qibla-calibration" icon="infinity" message={t('qibla.calibrationHint')} />}
      {children}
      {!needsCalibration && (
        <AppText variant="caption" align="center" tone="mutedText">
          {t('qibla.usageHint')}
        </AppText>
      )}
    </>
  );
}
