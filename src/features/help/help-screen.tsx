import { StyleSheet } from "react-native";
import { Disclosure, ListSection, Screen, Text } from "@/ui";
import { TOPICS } from "./topics";

export function HelpScreen() {
  return (
    <Screen title="Help" scroll>
      <Text color="dim">
        Write a task with an @keyword, and it finds its own place. When the order is wrong, drag it, and the list
        learns.
      </Text>
      {Object.entries(TOPICS).map(([topic, answers]) => (
        <ListSection key={topic} title={topic}>
          {Object.entries(answers).map(([question, paragraphs]) => (
            <Disclosure key={question} summary={<Text style={styles.question}>{question}</Text>}>
              {paragraphs.map((paragraph) => (
                <Text key={paragraph} color="dim" selectable style={styles.answer}>
                  {paragraph}
                </Text>
              ))}
            </Disclosure>
          ))}
        </ListSection>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ question: { flex: 1 }, answer: { fontSize: 15 } });
