export async function seedReviewCases() {}
