import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/basics/Callout';
import { Card } from '@/components/basics/Card';
import { Divided } from '@/components/basics/Divided';
import { Icon } from '@/components/basics/Icon';
import { Row } from '@/components/rows/Row';
import { Sheet } from '@/components/sheets/Sheet';
import { BiometricsRow } from './BiometricsRow';

export function PrivacyCard() {
  const { t } = useTranslation();
  const [isExplaining, setExplaining] = useState(false);
  return (
    <Card heading={t('privacy')}>
      <Divided>
        <BiometricsRow />
        <Row
          leading={<Icon name="shield-checkmark" />}
          title={t('dataKept')}
          onPress={() => setExplaining(true)}
        />
      </Divided>
      <Sheet title={t('dataKept')} isOpen={isExplaining} onClose={() => setExplaining(false)}>
        <Callout icon="business" title={t('dataAtSociety')} text={t('dataAtSocietyText')} />
        <Callout icon="phone-portrait" title={t('dataOnDevice')} text={t('dataOnDeviceText')} />
        <Callout icon="eye-off" title={t('dataNever')} text={t('dataNeverText')} />
      </Sheet>
    </Card>
  );
}
