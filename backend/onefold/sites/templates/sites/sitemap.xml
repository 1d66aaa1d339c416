<?xml version="1.0" encoding="UTF-8"?>
<urlset xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">
{% for url, published_at in entries %}<url><loc>{{ url }}</loc><lastmod>{{ published_at.isoformat }}</lastmod></url>
{% endfor %}</urlset>
