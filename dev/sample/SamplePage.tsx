import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';

const LINKS = [
  {
    url: 'https://fieldnotes.example/guide',
    title: 'A beginner’s guide',
    summary: 'Where to start, what to skip and what it should cost.',
  },
  {
    url: 'http://forum.example/thread/4182',
    title: 'What worked for you?',
    summary: 'Forty-two readers compare notes after a year of trying.',
  },
  {
    url: 'intent://shop.example/#Intent;scheme=shop;end',
    title: 'Open in the shop app',
    summary: 'Browse this week’s picks with free delivery.',
  },
];

interface SamplePageProps {
  onOpenLink: (url: string) => void;
}

/** The invented page that the fake web view draws for every URL. */
export function SamplePage({ onOpenLink }: SamplePageProps): ReactElement {
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <Text style={styles.caption}>
        Sample page. The preview loads nothing.
      </Text>
      {LINKS.map(({ url, title, summary }) => (
        <View key={url}>
          <Text style={styles.caption}>{url.split('/')[2]}</Text>
          <Text role="link" onPress={() => onOpenLink(url)} style={styles.link}>
            {title}
          </Text>
          <Text style={styles.summary}>{summary}</Text>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: 'white' },
  content: { gap: 24, padding: 20 },
  caption: { color: '#5F6368', fontSize: 13 },
  link: { color: '#1A4FC4', fontSize: 19, marginVertical: 4 },
  summary: { color: '#3C4043', fontSize: 14, lineHeight: 20 },
});
