import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StatementCard } from '../components/about/StatementCard';
import { HeroScreen, HeroTitle, ListGroup, ListRow } from '../components/common';
import { StanceCard } from '../components/onboarding/StanceCard';
import { APP_NAME } from '../constants/app';
import { IMAGE_STATEMENT, SOURCE_STATEMENT } from '../content/about';
import { getNightImages } from '../content/images';
import { ARCHETYPE_STATEMENT, SOURCES } from '../content/sources';

/** Its picture shows the twelve months around their fire. */
const TWELVE_MONTHS_NIGHT = 9;

export function AboutScreen(): ReactElement {
  const navigation = useNavigation();
  const version = Constants.expoConfig?.version;
  return (
    <HeroScreen
      title="Über die App"
      image={getNightImages(TWELVE_MONTHS_NIGHT).scene}
      hero={<HeroTitle overline={version && `Version ${version}`} title={APP_NAME} />}
    >
      <StanceCard />
      <StatementCard icon="book-outline" label="Die Texte" text={SOURCE_STATEMENT} />
      <StatementCard icon="person-outline" label="Die Archetypen" text={ARCHETYPE_STATEMENT} />
      <StatementCard icon="image-outline" label="Die Bilder" text={IMAGE_STATEMENT} />
      <ListGroup>
        <ListRow
          icon="library-outline"
          label="Quellen"
          detail={`${Object.keys(SOURCES).length} Bücher und Artikel`}
          onPress={() => navigation.navigate('Sources')}
        />
        <ListRow
          icon="ribbon-outline"
          label="Lizenzen"
          detail="Schriften und Software"
          onPress={() => navigation.navigate('Licenses')}
        />
      </ListGroup>
    </HeroScreen>
  );
}
