/** Refused anywhere inside a word, because no real name contains them. These are `obscenity` patterns. */
export const SUBSTRING_TERMS = [
  'fuck phuck bitch asshole arsehole cocksuck blowjob handjob gangbang deepthroat buttplug bollock whore',
  'masturbat ejaculat fellatio bestiality vagina orgasm pedophil paedophil bullshit |cunt cunt|',
  '|nigger nigger| niggers| |nigga nigga| niggas| faggot retard hitler wetback raghead towelhead chingchong kuklux',
].flatMap((line) => line.split(' '));

/** Refused as whole words, in addition to the English dataset of `obscenity`. */
export const WORD_TERMS = [
  'nazi neonazi siegheil whitepower spic paki gook coon beaner jigaboo zipperhead shemale lynchblacks',
  'killjews gasjews gasthejews killblacks killgays killmuslims',
  'shity shiting shiter shite wanker wanking sluty pissed pissof porno asses raped raping fisting hentai cumshot',
].flatMap((line) => line.split(' '));

/** Real names and initials that are also a whole term. They are refused only with an affix. */
export const ALLOWED_WORDS = 'abo abbo abeed bich dick dicks fack feck fick fk fock fu fuk hooker rappe semen'.split(
  ' ',
);

/** Names in which one word would be refused alone. */
export const ALLOWED_PHRASE_PATTERN = /\b(van dyke|de cock|del negro|cerro negro|rio negro)\b/gi;

/** A whole-word term is also refused with one of these prefixes, one of these suffixes, or both. */
export const PREFIX_PATTERN = /^(?:x+|big|huge|fat|dumb|jack|dip|horse|holy|eat|suckmy|suck|lickmy|kissmy|my|mr|the)/;
export const SUFFIX_PATTERN = /(?:x+|head|face|hole|sucker|licker|lover|lord|king|bag|hat|wipe|boy|star|hub|s)$/;
