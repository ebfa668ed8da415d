function splitTerms(text: string): string[] {
  return text.trim().split(/\s+/);
}

/**
 * Refused anywhere inside a word, because no real name contains them. These are `obscenity` patterns: `|` is a word
 * boundary, and a double letter is written once unless it is b, e, g, l, o or s, because the matcher collapses it.
 */
export const SUBSTRING_TERMS = splitTerms(`
  fuck phuck bitch asshole arsehole cocksuck blowjob handjob gangbang deepthroat butplug bollock whore masturbat
  ejaculat fellatio bestiality vagina orgasm pedophil paedophil bullshit |cunt cunt| |nigger nigger| niggers| |nigga
  nigga| niggas| faggot retard hitler wetback raghead towelhead chingchong kuklux
`);

/** Patterns that are refused as whole words, in addition to the English dataset of `obscenity`. */
export const WORD_TERMS = splitTerms(`
  nazi neonazi spic paki gook coon beaner jigaboo ziperhead shemale shity shiter shite wanker wanking sluty pissed
  pissof porno asses raped raping fisting cumshot
`);

/** Refused as a word, or as a whole name with separators anywhere inside it. These are literal text. */
export const PHRASE_TERMS = splitTerms(`
  fuck shit cunt bitch nigger nigga faggot hitler kkk siegheil whitepower killjews gasjews gasthejews killblacks
  killgays killmuslims
`);

/** Real names and initials that are also a whole term. They are refused only with an affix. */
export const ALLOWED_WORDS = splitTerms(`
  abo abbo abbos abeed bich dick dicks fack feck fick fk fock fu fuk hooker rappe semen
`);

/** Names in which one word would be refused alone. */
export const ALLOWED_PHRASE_PATTERN = /\b(?:van dyke|de cock|(?:del|cerro|rio) negro|coon rapids)\b/gi;

/** A whole-word term is also refused with one of these prefixes, one of these suffixes, or both. */
export const PREFIX_PATTERN = /^(?:x+|big|huge|fat|dumb|jack|dip|horse|holy|eat|suckmy|suck|lickmy|kissmy|my|mr)/;
export const SUFFIX_PATTERN = /(?:x+|head|face|hole|sucker|licker|lover|lord|king|bag|hat|wipe|boy|star|hub|s)$/;
