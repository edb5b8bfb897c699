// What Dutch, French, German, Italian, Portuguese and Spanish sheets say in their cells, as `columnName` gives it.
import { BIAS } from "@/core/transfer/priority";

const meaning = <Meaning>(value: Meaning, words: string) => words.split(/\s+/).map((word) => [word, value] as const);

export const OTHER_STATUSES = new Map<string, "open" | "done" | "dropped">([
  ...meaning(
    "done" as const,
    `ja oui si sim waar vero verdadeiro gedaan klaar voltooid afgerond fait faite fini termine terminee erledigt fertig
    abgeschlossen fatto completato completata feito concluido concluida hecho hecha completado completada terminado
    terminada finalizado finalizada`,
  ),
  ...meaning(
    "dropped" as const,
    "geannuleerd annule annulee abandonne abgebrochen storniert annullato annullata cancelado cancelada",
  ),
  ...meaning(
    "open" as const,
    `nee non nein nao onwaar faux falsch falso tedoen afaire offen nichtbegonnen dafare aperto afazer pendente pendiente
    porhacer`,
  ),
]);

export const OTHER_PRIORITIES = new Map<string, number>([
  ...meaning(BIAS.high, "hoog haute elevee hoch dringend alta alto urgente"),
  ...meaning(BIAS.medium, "gemiddeld moyenne mittel media medio"),
  ...meaning(BIAS.low, "laag basse faible niedrig bassa baixa baja bajo"),
  ...meaning(BIAS.none, "normaal normale"),
]);
