/** A couple who have both seen the Match sheet, so that it covers neither's screen. */
export async function introducedCouple(sumire, options) {
  const couple = await sumire.couple(options);
  await Promise.all([couple.her, couple.him].map((one) => one.post(`${couple.path}/seen`)));
  return couple;
}
