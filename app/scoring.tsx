import { HandColumns } from '@/components/hand/HandColumns';
import { ScoreBreakdown } from '@/components/hand/ScoreBreakdown';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { CardValue } from '@/lib/rules/deck';

const TOPICS: { title: string; text: string; cards?: CardValue[] }[] = [
  {
    title: 'Pairs cancel',
    text: 'Every card counts its number. Two equal cards in one column cancel to 0. Equal cards side by side do not.',
    cards: [9, 2, 2, 11, 9, 4, 0, 3],
  },
  {
    title: 'The gold card',
    text: 'A −5 takes five strokes off, and it never cancels: two in one column score −10.',
    cards: [-5, 1, 3, 5, -5, 2, 4, 6],
  },
  {
    title: 'Bonuses',
    text: 'Pairs of the same number earn a bonus, wherever they lie: −10 for two pairs, −15 for three and −20 for all four.',
    cards: [7, 3, 0, 7, 7, 9, 12, 7],
  },
  {
    title: 'The deck',
    text: 'There are eight of each number from 0 to 12, and four −5s. A key turns off once all its cards are on the table.',
  },
  {
    title: 'Winning',
    text: 'The deal passes left after each hole. The lowest total after nine holes wins. Tied leaders play one more hole, or share the win.',
  },
];

export default function ScoringRoute() {
  return (
    <Screen header={<Header title="Scoring" />}>
      <Text variant="heading">Eight cards, nine holes, and the lowest score wins.</Text>
      {TOPICS.map(({ title, text, cards }) => (
        <Section key={title} title={title}>
          <Text>{text}</Text>
          {cards && <HandColumns cards={cards} maxCardWidth={56} />}
          {cards && <ScoreBreakdown cards={cards} />}
        </Section>
      ))}
    </Screen>
  );
}
