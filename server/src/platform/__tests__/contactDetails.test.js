import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { findContactDetails } from '../contactDetails.js';

const lines = (text) => text.trim().split(/\s*[\n|]\s*/);

const BLOCKED = {
  email: lines(`
    aki@example.com | AKI@EXAMPLE.COM | aki.k+dates@mail.example.co.jp | mailto:aki@example.com
    aki (at) example (dot) com | aki[at]example[dot]com | aki at example dot com
    aki at example dot co dot jp | aki @ example . com | aki@example. com | aki@example.so
    ａｋｉ＠ｅｘａｍｐｌｅ．ｃｏｍ | メールはaki@example.comまで | akiアットexampleドットcom
    aki92@gmail | aki92 at gmail | 💌aki@example.com💌 | “aki@example.com” | mail:aki@example.com`),
  phone: lines(`
    090-1234-5678 | ０９０１２３４５６７８ | 0 9 0 1 2 3 4 5 6 7 8 | +44 7700 900123
    call07700900123 | 03-1234-5678 | (03) 1234 5678 | 090.1234.5678 | 090/1234/5678
    090 - 1234 - 5678 | 090_1234_5678 | 090, 1234, 5678 | 0120-123-456 | 06.12.34.56.78
    ０９０ー１２３４ー５６７８ | 090−1234−5678 | 090–1234—5678 | 090ｰ1234ｰ5678 | 090・1234・5678
    電話は09012345678です | 090の1234の5678 | 〇九〇一二三四五六七八 | 09012345678一緒に行こう
    +81 90 1234 5678 | ＋８１９０１２３４５６７８ | +81 (0)90 1234 5678 | 819012345678
    0081 90 1234 5678 | 90-1234-5678 | (415) 555-2671 | 4155552671 | +1.415.555.2671
    555-123-4567 | O9O-1234-5678 | zero nine zero one two three four five six seven eight
    0️⃣9️⃣0️⃣1️⃣2️⃣3️⃣4️⃣5️⃣6️⃣7️⃣8️⃣ | ⓪⑨⓪①②③④⑤⑥⑦⑧ | 090🌸1234🌸5678 | ¥09012345678
    after 19:30 090-1234-5678 | 2027-02-14 09012345678 | table 12 090 1234 5678 24 hours
    0.9.0.1.2.3.4.5.6.7.8 | 090#1234#5678 | 1.09012345678 | 090-----1234-----5678`),
  link: lines(`
    example.com/me | example.app | https://example.org | www.example.com | EXAMPLE.COM
    Example.Com | example.co.jp | example.io is mine | aki.photography | aki.blog has more
    line.me/ti/p/aki | t.me/aki | youtu.be/abc | bit.ly/abc | aki.me | see aki.me for more
    www.example.so | aki.tokyo | ｅｘａｍｐｌｅ．ｃｏｍ | 詳しくはexample.comを見て | example。com
    example (dot) com | example[.]com | example dot com | example . com | (example.com)
    look...example.com | 👉example.com👈 | http://192.0.2.1/me | long day.so see example.com
    hxxp://example.org | HTTPS://EXAMPLE.SO | example.us | example.it | example.Info
    _example.com_ | site:example.com | seehttps://example.org | example.com.So good`),
};

const ALLOWED = lines(`
  19:30 on 2027-02-14 | 14/02/2027 | ¥3,000-5,000 | 2019-2023 | ran 42.195 km
  long day.so tired | nice place.No rush | meet @ 7 | look at this. Come early
  02/03/2027 19:30 | 02-03-2027 1930 | 01.02.2027-05.02.2027 | 01/02, 03/04, 05/06
  09:00-12:00, 13:00-18:00 | 09.00-12.00 13.00-18.00 | 0900-1700 | 2027/02/14 09:30
  ２０２７年２月１４日１９：３０ | 予算は３，０００〜５，０００円です | 3000-5000円 | 10000-15000 yen
  ¥1,000,000,000 | 10000000000 stars | 1 000 000 000 | 2019, 2020, 2021, 2022 | 2019-2023 2024-2026
  1 2 3 4 5 6 7 8 9 10 | won 6-0 6-4 7-5 6-3 6-2 6-1 | pi is 3.14159265358 | ISBN 9784101010014
  一期一会 | 七五三は十一月十五日 | 二〇二七年二月一四日 | ラーメン一杯９００円 | アットホームな店
  meet@7 | meet@7.30 | dinner@Ebisu.See you | meet@7pm.see you | I’m at work. Come at 7 on the dot
  good at cooking.not at baking | I work at Yahoo | laughed at the dot com boom | 7.pm works
  me too.it was fun | ok.me too | thanks.you too | sure.coffee first? | was fun.work was long
  loved it.Pizza next | wait...so what | e.g. sushi | 7 p.m. at the station | Mr.Children
  Dr.Stone | Node.js | B.Sc in maths | and/or | 楽しかった.みんな元気 | so//so | It was ok . Net result: fine`);

for (const [kind, texts] of Object.entries(BLOCKED)) {
  test(`finds every form of ${kind}, alone or in a sentence`, () => {
    const missed = texts
      .flatMap((text) => [text, `Here you go: ${text}. See you soon!`])
      .filter((text) => findContactDetails(text)?.kind !== kind);
    assert.deepEqual(missed, []);
  });
}

test('allows dates, times, prices, ranges and ordinary sentences', () => {
  assert.deepEqual(['', ...ALLOWED].filter(findContactDetails), []);
});

test('says what it found, without the disguise', () => {
  assert.deepEqual(
    [
      'ring ０９０ー１２３４ー５６７８ at 7',
      'try aki (at) example (dot) com!',
      'see example.com/me.',
    ].map(findContactDetails),
    [
      { kind: 'phone', text: '090-1234-5678' },
      { kind: 'email', text: 'aki@example.com' },
      { kind: 'link', text: 'example.com/me' },
    ],
  );
});

test('invisible characters change nothing, wherever they are put', () => {
  const anyText = fc.constantFrom(...Object.values(BLOCKED).flat(), ...ALLOWED);
  const invisible = fc.constantFrom('\u200b', '\u200c', '\u200d', '\u2060', '\ufeff', '\u00ad');
  fc.assert(
    fc.property(anyText, fc.array(fc.tuple(fc.nat(), invisible)), (text, insertions) => {
      const characters = [...text];
      for (const [at, mark] of insertions) characters.splice(at % characters.length, 0, mark);
      assert.deepEqual(findContactDetails(characters.join('')), findContactDetails(text));
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('any list of real dates, times and prices is allowed', () => {
  const moment = fc
    .date({ min: new Date('1990-01-01'), max: new Date('2040-01-01'), noInvalidDate: true })
    .map((date) => date.toISOString().split(/\D/));
  const figure = fc.oneof(
    moment.map(([year, month, day]) => `${year}-${month}-${day}`),
    moment.map(([year, month, day]) => `${day}/${month}/${year}`),
    moment.map(([, , , hour, minute]) => `${hour}:${minute}`),
    fc.nat(5_000_000).map((yen) => `¥${yen.toLocaleString('en')}`),
  );
  fc.assert(
    fc.property(fc.array(figure), fc.constantFrom(' ', ', ', ' - ', '〜'), (figures, between) => {
      assert.equal(findContactDetails(figures.join(between)), null);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('a long repetitive message hides nothing', () => {
  for (const piece of ['a', 'a.', 'a@', '1 ', '1,', '0', '(at', ' dot ', '-', 'あa', '\ud800']) {
    const padding = piece.repeat(1000).slice(0, 980);
    assert.ok(findContactDetails(`${padding} or 090-1234-5678`), piece);
    assert.ok(findContactDetails(`${padding} or example.com`), piece);
  }
});
