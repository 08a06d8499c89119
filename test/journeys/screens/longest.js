// People who fill every field to its limit, one in the widest Latin letters and one in Japanese.

const filled = (text, length) => [...text.repeat(length)].slice(0, length).join('').trim();

export const HIM = {
  gender: 'man',
  nickname: 'WolfgangMaximilianWM',
  photoCount: 4,
  answers: { wish: filled('Sea kayaking round every one of the Goto islands, and back. ', 60) },
};
export const HER = {
  gender: 'woman',
  nickname: filled('さくらんぼと紅茶が好きな花子🌸', 20),
  photoCount: 2,
  answers: { favourite: filled('村上春樹の世界の終りとハードボイルド・ワンダーランド', 60) },
};

export const longText = (length) =>
  filled('週末は山へ行きます。Weekdays are for novels and long, slow dinners. ', length);
