import { StyleSheet, View } from 'react-native';

import { PlayingCard } from '@/components/ui/PlayingCard';

import { Glow } from './Glow';

export function CardFan({ cardWidth }: { cardWidth: number }) {
  const getSideStyle = (direction: 1 | -1) => ({
    transform: [
      { translateX: direction * cardWidth * 0.8 },
      { translateY: cardWidth * 0.1 },
      { rotate: `${direction * 14}deg` },
    ],
  });
  return (
    <View style={{ marginBottom: cardWidth * 0.2 }}>
      <Glow opacity={0.4} style={{ inset: -cardWidth * 0.7 }} />
      <View style={[styles.sideCard, getSideStyle(-1)]}>
        <PlayingCard value={7} width={cardWidth} />
      </View>
      <View style={[styles.sideCard, getSideStyle(1)]}>
        <PlayingCard value={0} width={cardWidth} />
      </View>
      <View style={styles.frontCard}>
        <PlayingCard value={-5} width={cardWidth} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frontCard: { transform: [{ scale: 1.12 }] },
  sideCard: { position: 'absolute' },
});
