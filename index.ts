import "react-native-get-random-values";
import "@/runtime/background-work";
import "expo-router/entry";
