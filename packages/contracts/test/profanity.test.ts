import { expect, test } from 'vitest';
import { containsProfanity } from '../src/profanity';

function splitNames(text: string) {
  return text.split(',').map((name) => name.trim());
}

const GIVEN_NAMES = splitNames(`Harshita, Rakshit, Yoshito, Analise, Anusha, Assad, Cassandra, Georgy, György, Mahboob,
  Siriporn, Pornchai, Kikelomo, Rangga, Anggara, Nazir, Titus, Bích, Dick, Semen, Fanny, Nigel, Nigar, Nigora, Ana L,
  Abbos, José, Wan Kim, Shi Ting`);
const SURNAMES = splitNames(`Dickson, Dickinson, Cummings, Hancock, Cockburn, Hitchcock, Babcock, Fukuda, Dikshit,
  Matsushita, Shittu, Slutsky, Pissarro, Fagan, Negroponte, Wankhede, Turdiyev, Sexton, Spicer, Cooney, Van Dyke, Hooker,
  Fu Ming, Babich, Assange, Cumberbatch, Kuntz, Fick`);
const PLACE_NAMES = splitNames(`Scunthorpe, Penistone, Essex, Sussex, Fukuoka, Montenegro, Nigeria, Niger, Pakistan,
  Phuket, Clitheroe, Cockermouth, Lake Titicaca, Jizzakh, Rio Negro`);
const NICKNAMES = splitNames(
  'classic, grapes, analyst, Raccoon, therapist, Bass Player, Player 455, J F K, Spice_Girl',
);

test.each([...GIVEN_NAMES, ...SURNAMES, ...PLACE_NAMES, ...NICKNAMES])('accepts %s', (name) => {
  expect(containsProfanity(name)).toBe(false);
});

test.each([
  ['a plain term', 'fuck, shit, cunt, Bitch, wanker, slut, twat, penis, pussy, rapist, bastard'],
  ['separated letters', 'f_u_c_k, s h i t, c-u-n-t, Mr f u c k, fu ck, sh it'],
  ['digits for letters', 'sh1t, b1tch, a55, 5hit, n1gg3r, p0rn, d1ck, 5h1t99'],
  ['repeated letters', 'fuuuck, shiiit, shittt, asss'],
  ['accents and look-alike letters', 'fück, shït, fuсk'],
  ['a term beside another word', 'holy shit, Shit_Player, ShitPlayer, shit123, 69ass, ass man'],
  ['a compound', 'motherfucker, dumbass, dickhead, Big Dick, BigDick, shithead, xXcockXx, bullshit, asshole, pornstar'],
  [
    'a hate term',
    'nigger, nigga, faggot, fag, kike, chink, spic, paki, tranny, retard, Hitler88, nazi, White Power, KKK',
  ],
])('refuses %s', (_description, names) => {
  expect(splitNames(names).filter((name) => !containsProfanity(name))).toEqual([]);
});
