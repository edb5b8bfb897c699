// The ordinary words by which a due date is told from a date that a title only mentions.

const words = (list: string): Set<string> => new Set(list.split(/\s+/));

/** After these, a date is what the task is about, and not when it is due. */
export const MAKES_A_SUBJECT = words(`a an the my our your his their its last past each every any per other next
  for from of about since until till til to before after between through than as like into re regarding versus vs and or
  with at not no is are was were be it's means says said dated called named titled expires expired ended starts started
  opens closes closed shut shuts arrives arrived leaves departs sent bought born most some except version`);

/** These make a question, or a statement about the present or the past. */
export const MAKES_A_STATEMENT =
  words(`why whether if what what's how who where is are i'm we they saying says goes comes
  was were had did ran went came got took gave saw met broke fell spoke wrote forgot died happened started began
  promised can't cannot won't doesn't didn't isn't aren't wasn't weren't takes gets seems keeps happens wakes`);

/** With one of these earlier in its clause, a repeat is something looked for or weighed up. */
export const DESCRIBES_A_REPEAT = words(`find consider considering think research compare cheaper avoid quit`);

/** Before a weekday, these make a feast or a label of it. */
export const NAMES_A_DAY = words(`good black cyber easter palm ash shrove maundy holy whit giving super taco casual blue
  pancake bloody fat meatless happy that all`);

/** With nothing in between, the day is the object of these verbs. */
export const TAKES_A_DAY = words(`plan review watch rewatch read stream cancel confirm skip enjoy organise organize
  schedule prepare block swap summarise summarize add remove move`);

/** After these, capitals are likely to spell the name of a film, a song or a paper. */
export const TAKES_A_NAME = words(
  "watch rewatch read stream listen rent play learn download subscribe unsubscribe renew",
);

export const TAKES_A_PERSON = words("call ring phone text email e-mail message meet visit see ask tell pay thank get");

/** With one of these in the title, "weekly" is a meeting, a paper or a price plan. */
export const HAS_A_WEEKLY = words(`join attend host lead move reschedule cancel skip prepare subscribe switch choose
  compare billed paid charged works`);

/** These can join the rest of a title on after its date. */
export const CARRIES_ON = words(`about with w w/ for re re: regarding to at in on from if when before after because so
  via and then or but except until starting please pls bring take remember don't dont need leave`);

/** These can start a title after its date. */
export const VERBS = words(`add answer apply arrange ask back bake book bring buy call cancel change charge chase check
  clean clear collect confirm cook do draft drive drop email empty feed fetch file fill find finish fix fly follow get give
  go hand leave look make meet message move mow order pack pay phone pick post prep prepare print put read remind renew
  reply return review ring see sell send set sign sort start submit take talk tell text tidy update visit walk wash water
  write`);

/** In a title with one of these, "at 4" is a time. */
export const HAPPENS_AT_A_TIME = words(`call ring phone text email meet meeting appointment appt interview standup sync
  zoom demo pick pickup collect drop leave go take start wake alarm breakfast brunch lunch tea coffee dinner supper drinks
  party movie dentist doctor dr gp vet physio haircut gym yoga swim walk class lesson practice training train bus flight
  taxi visit see send feed`);

/** In a title with one of these, "at 11" or "at 12:45" is a price, a setting or a place in a recording. */
export const HAS_A_READING =
  words(`look sell price cap bid retire thermostat volume video clip audio track recording song
  transcript podcast episode timestamp trim pace score`);

/** In a title with one of these, "at 4" or "at 1500" is a setting or a price, though "at 4:30" is a time. */
export const SETS_A_LEVEL = words("set keep hold limit level age list offer value");

/** In a title with one of these, "friday 12.50" may be a sum of money, and "15th" is the day to pay it. */
export const HAS_AN_AMOUNT = words("pay repay owe lend transfer withdraw deposit refund payment bill rent mortgage");

/** After one of these or its plural, "4/12" is a count, a size or a card's last month. */
export const IS_NUMBERED =
  words(`chapter ch page pp part slide step question problem exercise lesson module unit section
  episode level round day week size age room flat apt exp expiry`);

/** In a title with one of these, "7/10" is a mark. */
export const HAS_A_SCORE = words("rate rating score stars pain progress done");

/** After these, "on 5th" is an address. */
export const IS_ON_A_STREET = words("parking cafe restaurant bar store place");

/** In a title with one of these, "after 6pm" is a standing limit. */
export const MAKES_A_RULE = words("no not don never avoid stop only free cheaper");
