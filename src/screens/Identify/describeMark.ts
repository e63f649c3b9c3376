import { t } from '../../i18n';
import { getEnumLabel } from '../../i18n/enumLabels';
import type { SeekAttribute } from '../../rules/seek';

export function describeMarkValue(
  attribute: SeekAttribute,
  value: string | undefined,
): string {
  if (value === undefined) {
    return t('enums.sex.unknown');
  }
  if (attribute === 'sex') {
    return getEnumLabel('sex', value === 'B' ? 'M' : 'F');
  }
  if (attribute === 'decade') {
    return value === '60'
      ? t('identify.before1970')
      : t('identify.decade', { year: (value > '50' ? '19' : '20') + value });
  }
  if (value === '0' || value === '1') {
    return value === '1' ? t('common.yes') : t('common.no');
  }
  return t('identify.clockPosition', { position: value });
}

export function describeMark(
  attribute: SeekAttribute,
  value: string | undefined,
): string {
  return `${t(`identify.attributes.${attribute}`)}: ${describeMarkValue(attribute, value)}`;
}
