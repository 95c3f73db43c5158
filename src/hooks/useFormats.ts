import { formatsFor } from '@domain/formats';
import { useLocale } from './useLocale';

export const useFormats = () => formatsFor(useLocale());
