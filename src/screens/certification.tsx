import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PdfPage } from '@/components/page/PdfPage';
import { certificationName } from '@/components/songs/words';
import { useAnswer } from '@/hooks/useAnswer';
import { useFile } from '@/hooks/useFile';
import { songTint } from '@/utils/colour';
import { getCertificationFile } from '@domain/calls/files';
import { getSong } from '@domain/calls/songs';

export function CertificationScreen() {
  const { t } = useTranslation();
  const { id: songId, certificationId } = useLocalSearchParams<{ id: string; certificationId: string }>();
  const song = useAnswer(getSong, { id: songId }).data;
  const certification = song?.certifications.find(({ id }) => id === certificationId);
  return (
    <PdfPage
      title={certification ? certificationName(t, certification) : t('certification')}
      tint={songTint(songId)}
      file={useFile(getCertificationFile, { songId, id: certificationId })}
    />
  );
}
