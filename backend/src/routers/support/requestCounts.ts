/** Replies sent, by route and then by status. */
export class RequestCounts {
  readonly byRoute = new Map<string, Map<number, number>>();

  add(route: string, status: number): void {
    let byStatus = this.byRoute.get(route);
    if (!byStatus) {
      byStatus = new Map();
      this.byRoute.set(route, byStatus);
    }
    byStatus.set(status, (byStatus.get(status) ?? 0) + 1);
  }
}
