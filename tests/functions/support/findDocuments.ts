export async function findDocuments(context, collectionName, field, value) {
  const { docs } = await context.firestore.collection(collectionName).where(field, '==', value).get();
  return docs.map((snapshot) => snapshot.data());
}
