// First, because in a browser this starts SQLite's thread.
import "@/platform/sqlite/sqlite";
import "react-native-get-random-values";
import "@/runtime/background-work";
// Before the router, because loading it starts to open the database.
import "@/runtime/use-startup";
import "expo-router/entry";
