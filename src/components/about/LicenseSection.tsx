import { type ReactElement, useState } from 'react';
import type { LicenseGroup } from '../../content/licenses';
import { AppText, ListGroup, ListRow, Sheet } from '../common';
import { CreditRow } from './CreditRow';

export function LicenseSection({ group }: { group: LicenseGroup }): ReactElement {
  const [isTextOpen, setIsTextOpen] = useState(false);
  return (
    <>
      <ListGroup title={group.title}>
        <ListRow
          icon="document-text-outline"
          label={group.licenseName}
          detail="Lizenztext auf Englisch"
          onPress={() => setIsTextOpen(true)}
        />
        {group.notices.map(({ name, copyrights }) => (
          <CreditRow key={name} name={name} detail={copyrights.join('\n')} />
        ))}
      </ListGroup>
      {isTextOpen && (
        <Sheet title={group.licenseName} onDismiss={() => setIsTextOpen(false)}>
          {group.licenseParagraphs.map((paragraph) => (
            <AppText key={paragraph} variant="label" accessibilityLanguage="en">
              {paragraph}
            </AppText>
          ))}
        </Sheet>
      )}
    </>
  );
}
