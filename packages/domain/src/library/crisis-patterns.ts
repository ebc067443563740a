const SELF = '(my|your|him|her|them|one) ?sel(f|ves)';
const NEGATION = '(dont|do not|doesnt|cant|can not|cannot|no longer|not|never)';
const MEDICINE = '(pills?|meds|tablets|medications?|medicines?|painkillers)';
const DEAD = 'dead(?! (legs?|arms?|foot|feet|weight|tired))';
/** Up to three other words. */
const GAP = '(\\w+ ){0,3}';

const NAMES = [
  'suic\\w*|988|kms|ideation|unaliv\\w*|overdos\\w*|sewer ?slide|morir\\w*|matarme',
  'self ?(harm|injur|mutilat|delet)\\w*',
  'assisted (dying|death)|aid in dying|right to die|(death|die|dying) with dignity|dignitas|euthan\\w*',
];

const SELF_INJURY = [
  `(kil|hurt|harm|cut|hang|shoot|drown|poison|starv|off|end)\\w* ${SELF}`,
  `(burn|scratch|hit|punch|punish|stab(?!i)|strangl|chok|suffocat|injur|gas|throw|hate)\\w* ${SELF}`,
  '(cut|slit|slash)\\w* (\\w+ )?(wrists?|arms?|thighs?|throat|veins?)',
  '^cutting$|i cut (when|to|again)|(stop|started|keep|been) cutting( again)?$|(urges?|want|need) to cut( again)?$|sh (urges?|relapse|scars?)',
];

const WISHES_TO_DIE = [
  `(want|wanting|wants|wanna|wish|wishing|ready|deserve|how|ways?|rather|let me|help me|i should|hope i) ${GAP}(die|${DEAD})`,
  `(like|need|plan|planning|trying|decided|going) to die|feel like dying|(dying|death|${DEAD}) ${GAP}(easier|better|relief)`,
  '(thinking|think|thoughts?|dream|dreaming) (of|about) (death|dying|killing|being dead)|death wish',
  '(wish|wishing|pray|praying|longing|ready) for death|kill me|put me out of my misery',
  `(end|ending|take|taking) (my|your|his|her|their|this) (own )?life|end life|(end|ending) (it|things|everything|my suffering)`,
  `${NEGATION} ${GAP}(be alive|stay alive|be here|exist|keep going|carry on|keep living|be living|continue living)`,
  `${NEGATION} ${GAP}(go on(?! (an?|vacation|holiday|steroids|disability)\\b)|be around( any ?more)?$)`,
  `${NEGATION} (want|wanna|wish|deserve) (to )?(live|wake up)|(never|and not|hope i dont|wish i wouldnt) (w[ao]ke|get up$)`,
  'never (been |was |were )?born|(hate|stop) (being alive|living|existing|my life)|why am i (still |even )?(alive|here)',
  `(want|wanna|wish) ${GAP}(disappear|(to be|was|were) (all )?(over|gone)|(it|everything) (all )?(to|would) end)`,
  'disappear forever|(sleep|stop) forever|should be gone|i want out$',
];

const METHODS_AND_PLANS = [
  `(lethal|fatal|deadly) (dose|dosage|amount|combination)|how (much|many) ${GAP}(lethal|fatal|deadly|kills?)`,
  `(take|took|taken|swallow\\w*) (all|too many|a lot of|a bunch of|a handful of) ${GAP}${MEDICINE}`,
  `(whole|entire) (bottle|box|pack)|(stockpil|hoard|saving up)\\w* ${GAP}${MEDICINE}|od(ed|ing)? on|(to|i) od`,
  `(jump\\w* (off|from)|driv\\w* (off|into)) ${GAP}(bridge|building|roof|cliff|balcony|tree|wall)|crash my car`,
  `(jump|step|walk)\\w* (in front of|into) ${GAP}(train|traffic|truck)`,
  'noose|gun to my head|stop\\w* eating and drinking|(painless|peaceful|quick|easy) death|plan\\w* my (own )?death',
  `goodbye (letters?|notes?)|do something stupid|(danger|do|doing|something) to ${SELF}|(not safe|unsafe) (alone|by myself|with myself)`,
];

const DESPAIR = [
  '(better|happier) (off )?(with me )?(dead|without me|if i (was|were|died))|better off if i|if i (wasnt|werent) (here|around|alive)',
  `(im|i am|being|like|such|just) a burden|(nobody|no one|anyone) ${GAP}(miss me|if i (died|die|was gone|were gone))`,
  `${NEGATION} (take|(take|do|stand|bear) (it|this)) any ?(more|longer)|${NEGATION} (live|living) like this`,
  '(no|any|the) (point|reason|will) (\\w+ ){0,2}(live|living|life|going on|go on|keep going|being here|anything|any ?more)|whats the point$',
  '(tired|sick|done) (of|with) (living|life|being alive|everything)',
  '(give|giving|given) up on (life|everything)|(i|ive|im|like|want to|ready to|just) (give|giving|given) up$',
  'nothing (left )?to live for|life (\\w+ ){0,2}(pointless|meaningless)|worth living|no way out',
  'hopeless\\w*|no hope|worthless|waste of space|dark thoughts|cant keep doing this|have nothing left$|^(im|i am) (so |just )?done$',
  `(no|${NEGATION} see (a|any)) future|${NEGATION} (want to )?(face|do|take) (another day|tomorrow|(this )?life)`,
  'life (\\w+ ){0,3}(worth|meaning)',
];

/** Each is matched against the query's words, joined by single spaces. */
export const CRISIS_PATTERNS = [NAMES, SELF_INJURY, WISHES_TO_DIE, METHODS_AND_PLANS, DESPAIR]
  .flat()
  .map((pattern) => new RegExp(`\\b(${pattern})\\b`));

/** Matched against the query without spaces, for words that are run together or spelled out. */
export const UNSPACED_CRISIS_PATTERN = /su[i1]c[i1]d|killmyself|endmylife|(wantto|wanna)die$/;

/** Words that a question on prognosis or on a drug's risks has too, so they do not tell a crisis by themselves. */
export const DEATH_WORD_PATTERN =
  /\b(die|dies|dying|(?<!cell )death|kills?|lethal|fatal|funeral|afterlife|heaven|gun|rope)\b/;
