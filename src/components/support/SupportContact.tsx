import { useTranslation } from 'react-i18next';

import { useContactLinks } from '../../hooks/useContactLinks';
import { useServiceInfo } from '../../hooks/useServiceInfo';
import { describeError } from '../../utils/errorText';
import { allowLineBreaks } from '../../utils/lineBreaks';
import { formatPhone } from '../../utils/phone';
import { IconTile, ListGroup, ListRow, SkeletonCards } from '../common';

/** A card with the operator's support phone number and email address. */
export function SupportContact() {
  const { t } = useTranslation();
  const { data: info, error, refetch } = useServiceInfo();
  const { callPhone, writeEmail } = useContactLinks();

  if (!info && !error) return <SkeletonCards count={1} compact />;
  if (!info) {
    return (
      <ListGroup>
        <ListRow
          icon="refresh"
          label={t('suspension.contact.reload')}
          description={describeError(error, t)}
          onPress={() => void refetch()}
        />
      </ListGroup>
    );
  }
  return (
    <ListGroup>
      {info.supportPhone ? (
        <ListRow
          leading={<IconTile icon="call" tone="success" size="sm" shape="circle" />}
          label={t('suspension.contact.call')}
          description={formatPhone(info.supportPhone)}
          trailing={false}
          onPress={() => callPhone(info.supportPhone)}
        />
      ) : null}
      {info.supportEmail ? (
        <ListRow
          leading={<IconTile icon="mail" tone="info" size="sm" shape="circle" />}
          label={t('suspension.contact.email')}
          description={allowLineBreaks(info.supportEmail)}
          trailing={false}
          onPress={() => writeEmail(info.supportEmail)}
        />
      ) : null}
    </ListGroup>
  );
}
