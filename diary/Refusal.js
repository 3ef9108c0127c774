/** Input that the diary turns down. The message is written for the user. */
export class Refusal extends Error {
  name = 'Refusal';
}
