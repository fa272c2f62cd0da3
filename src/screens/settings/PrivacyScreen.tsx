import { Fragment, ReactNode } from 'react';
import { StatementList } from '../../components/settings/StatementList';
import {
  DISCLAIMER_STATEMENTS,
  LIMIT_STATEMENTS,
  PROTECTION_STATEMENTS,
} from '../../components/settings/statements';
import { AppText } from '../../components/ui/AppText';
import { Screen } from '../../components/ui/Screen';
import { ScreenBody } from '../../components/ui/ScreenBody';
import { ScreenHeader } from '../../components/ui/ScreenHeader';

const SECTIONS = [
  { title: 'What Daybinder is', statements: DISCLAIMER_STATEMENTS },
  { title: 'How your data is protected', statements: PROTECTION_STATEMENTS },
  { title: 'What it cannot protect', statements: LIMIT_STATEMENTS },
];

export function PrivacyScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Disclaimer and privacy" />
      <ScreenBody>
        {SECTIONS.map(({ title, statements }) => (
          <Fragment key={title}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <StatementList statements={statements} />
          </Fragment>
        ))}
      </ScreenBody>
    </Screen>
  );
}
