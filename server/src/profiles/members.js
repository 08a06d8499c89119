/** Members by id, each with their profile and what of the user row is needed to present it. */
export async function loadMembers({ db }, ids) {
  const members = await db.query(
    `SELECT id, status, sanction, birth_date::text AS "birthDate", time_zone AS "timeZone",
            nickname, bio, photos, badges, area, hobbies, work_attitude AS "workAttitude", cuisine
       FROM users JOIN profiles ON user_id = id
      WHERE id = ANY($1)`,
    [ids],
  );
  return new Map(members.map((member) => [member.id, member]));
}
