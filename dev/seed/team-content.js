export async function seedTeamContent() {}
