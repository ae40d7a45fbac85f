<?xml version="1.0" encoding="utf-8"?>
<!-- Android 7 and 8, which cannot tell a transfer from a cloud backup. -->
<full-backup-content>
  <include domain="database" path="." />
</full-backup-content>
