import { useTranslation } from 'react-i18next';
import { formatsFor } from '@domain/formats';
import type { Locale } from '@domain/locales';

export const useFormats = () => formatsFor(useTranslation().i18n.language as Locale);
